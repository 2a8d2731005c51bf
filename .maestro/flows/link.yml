appId: app.notecapturereview
---
- runFlow: ../steps/library.yml
- stopApp
- openLink: notecapture://note/00000000-0000-4000-8000-000000000007
- assertVisible:
    id: note-body
- assertVisible: Fragment 7
- takeScreenshot: link
- openLink: notecapture://note/00000000-0000-4000-8000-000000000008
- assertVisible: Fragment 8
- back
- assertVisible: Fragment 240
