<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The app makes no network requests. The Play Store app carries out the purchase. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
