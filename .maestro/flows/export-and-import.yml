appId: app.notecapturereview
---
- runFlow: ../steps/library.yml
- clearState: com.google.android.documentsui
- tapOn: Settings
- scrollUntilVisible:
    element: Export
- tapOn: Export
- tapOn: Download
- tapOn: flows
- tapOn: Use this folder
- tapOn: Allow
- assertVisible: Last exported.*
- takeScreenshot: exported
- runFlow:
    file: ../steps/import.yml
    env:
      FILE: notes-.*echonotes
- back
- assertVisible: Fragment 240
- takeScreenshot: imported
