appId: app.notecapturereview
---
- runFlow: ../steps/fresh-start.yml
- assertVisible: No notes yet.*
- takeScreenshot: start
- tapOn: Random review
- assertNotVisible: Settings
- takeScreenshot: start-review
