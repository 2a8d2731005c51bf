# Ends on the list, with the library that scripts/flow-library.ts makes.
appId: app.notecapturereview
---
- runFlow:
    file: import.yml
    env:
      FILE: library.echonotes
- back
- assertVisible: Fragment 240
