<!-- Track-player takes an app's drawable of this name for the button that is Next before Android 13. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="32dp"
    android:height="32dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFFFF" android:pathData="M6,6L15,12L6,18ZM16,6H18V18H16Z" />
</vector>
