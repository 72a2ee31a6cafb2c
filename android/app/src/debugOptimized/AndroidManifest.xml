<manifest xmlns:android="http://schemas.android.com/apk/res/android">

  <!-- Metro serves the JavaScript bundle over HTTP. -->
  <uses-permission android:name="android.permission.INTERNET" />

  <application android:usesCleartextTraffic="true" />
</manifest>
