# Starts afresh, and imports the file that FILE matches from Download/flows.
appId: app.notecapturereview
---
- runFlow: fresh-start.yml
# The picker would open wherever it was last.
- clearState: com.google.android.documentsui
- tapOn: Settings
- scrollUntilVisible:
    element: Import
- tapOn: Import
- tapOn: Show roots
- tapOn: Downloads
- tapOn: flows
- tapOn: ${FILE}
- assertVisible: .*added 240, updated 0, skipped 0.*
- tapOn: Dismiss
