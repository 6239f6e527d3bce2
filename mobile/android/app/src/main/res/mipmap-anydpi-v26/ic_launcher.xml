<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/court" />
    <foreground android:drawable="@drawable/ball" />
    <monochrome>
        <inset android:drawable="@drawable/ball_outline" android:inset="27%" />
    </monochrome>
</adaptive-icon>
