# Maestro cannot send an intent, so scripts/flows.ts shares this text just before.
appId: app.notecapturereview
---
- extendedWaitUntil:
    visible: Tides keep no diary
    timeout: 60000
- takeScreenshot: share
- tapOn: Save
- assertNotVisible: Tides keep no diary
- launchApp
- assertVisible:
    id: note-card
- assertVisible: Tides keep no diary
