<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- A debug build loads its JavaScript from Metro over HTTP. -->
  <uses-permission android:name="android.permission.INTERNET" />

  <application
    android:usesCleartextTraffic="true"
    tools:replace="android:usesCleartextTraffic" />
</manifest>
