<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#E0A526" android:pathData="M24,2a22,22 0,1 1,0 44a22,22 0,1 1,0 -44z" />
  <path
    android:pathData="M24,16v16M16,24h16"
    android:strokeColor="#27211C"
    android:strokeLineCap="round"
    android:strokeWidth="3" />
</vector>
