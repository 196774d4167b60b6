<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Libraries declare this permission, but the app opens no connection. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
