<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M3,8 H11 A2.5,2.5 0 1 0 8.5,5.5 M3,12 H19 A2.5,2.5 0 1 0 16.5,9.5 M3,16 H14 A2.5,2.5 0 1 1 11.5,18.5"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
