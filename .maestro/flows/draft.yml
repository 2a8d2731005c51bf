appId: app.notecapturereview
---
- runFlow: ../steps/fresh-start.yml
- tapOn: New note
- inputText: Half a thought
- assertVisible: Half a thought
- stopApp
- launchApp
- assertVisible: Half a thought
- takeScreenshot: draft
- tapOn: Save
- assertVisible:
    id: note-card
- assertVisible: Half a thought
