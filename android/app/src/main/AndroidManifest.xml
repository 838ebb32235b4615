<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.INTERNET" />
  <!-- Sends waiting logs and messages when the connection returns. -->
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" />
  <!-- Photos in messages, and exercise demos. -->
  <uses-permission android:name="android.permission.CAMERA" />
  <!-- Messages and reminders. -->
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <!-- The end of a hold or a rest. -->
  <uses-permission android:name="android.permission.VIBRATE" />
  <!-- Before Android 10, filming a demo needs it. -->
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace="android:maxSdkVersion" />

  <!-- Libraries declare these for features that Stepwell doesn't use. -->
  <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_BIOMETRIC" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_FINGERPRINT" tools:node="remove" />

  <uses-feature android:name="android.hardware.camera" android:required="false" />
  <uses-feature android:name="android.hardware.camera.autofocus" android:required="false" />

  <application
    android:name=".MainApplication"
    android:allowBackup="false"
    android:dataExtractionRules="@xml/no_backups"
    android:enableOnBackInvokedCallback="false"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:roundIcon="@mipmap/ic_launcher_round"
    android:supportsRtl="false"
    android:theme="@style/AppTheme"
    android:usesCleartextTraffic="false"
    tools:replace="android:allowBackup,android:supportsRtl">

    <meta-data android:name="asset_statements" android:resource="@string/asset_statements" />

    <activity
      android:name=".MainActivity"
      android:configChanges="keyboard|keyboardHidden|orientation|screenSize|screenLayout|uiMode|smallestScreenSize|assetsPaths"
      android:exported="true"
      android:launchMode="singleTask"
      android:theme="@style/Theme.App.SplashScreen"
      android:windowSoftInputMode="adjustResize">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <intent-filter android:autoVerify="true">
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="https" android:host="${serverHost}" android:path="/app/join" />
      </intent-filter>
    </activity>
  </application>
</manifest>
