<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="192" android:viewportHeight="192">
    <path android:fillColor="@color/blue" android:pathData="M0,0 h192 v192 h-192 z" />
    <path android:strokeAlpha="0.35" android:strokeColor="#FFFFFF" android:strokeWidth="2.4"
        android:pathData="M0,96 h192 M40,96 a56,56 0 1,0 112,0 a56,56 0 1,0 -112,0 z" />
</vector>
