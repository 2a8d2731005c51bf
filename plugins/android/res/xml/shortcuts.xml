<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="new-note"
    android:icon="@drawable/shortcut_new_note"
    android:shortcutShortLabel="@string/new_note">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="notecapture://new"
      android:targetPackage="APP_PACKAGE"
      android:targetClass="APP_PACKAGE.ShortcutActivity" />
  </shortcut>
</shortcuts>
