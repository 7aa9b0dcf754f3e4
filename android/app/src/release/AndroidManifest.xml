<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Also removes the libraries' declarations, which blocks ML Kit's diagnostics uploads. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
