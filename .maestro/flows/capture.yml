# The keyboard stays up, so a tap on a button that it covers would only hit a key.
appId: app.notecapturereview
---
- runFlow: ../steps/fresh-start.yml
- tapOn: New note
- inputText: Water the fig
- assertVisible:
    id: com.google.android.inputmethod.latin:id/.*
- takeScreenshot: capture-keyboard
- tapOn: Save and add another
- assertVisible: 1 saved
- assertVisible:
    id: com.google.android.inputmethod.latin:id/.*
- inputText: Buy rye flour
- tapOn: Save
- assertVisible:
    id: note-card
- assertVisible: Buy rye flour
- assertVisible: Water the fig
- takeScreenshot: capture-saved
