appId: app.notecapturereview
---
- runFlow: ../steps/library.yml
- tapOn: Go to month.*
- tapOn: October 2024.*
- assertVisible: Fragment 200
- assertNotVisible: Fragment 240
- takeScreenshot: month
- scrollUntilVisible:
    element: Fragment 175
    timeout: 60000
- scrollUntilVisible:
    element: Fragment 210
    direction: UP
    timeout: 60000
- takeScreenshot: month-scrolled
