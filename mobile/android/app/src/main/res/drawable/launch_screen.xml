<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/blue" />
    <!-- The size at which Android 12 draws a splash icon. -->
    <item android:width="288dp" android:height="288dp" android:drawable="@drawable/ball" android:gravity="center" />
</layer-list>
