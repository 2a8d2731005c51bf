appId: app.notecapturereview
---
- runFlow: ../steps/library.yml
- tapOn:
    id: type-filter
    text: Idea.*
- assertVisible: Fragment 239
- assertNotVisible: Fragment 240
- takeScreenshot: filter
- tapOn: Newest first
- assertVisible: Oldest first
- assertVisible:
    text: Fragment 1
    above: Fragment 3
- takeScreenshot: sort
