appId: app.notecapturereview
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: New note
    timeout: 60000
