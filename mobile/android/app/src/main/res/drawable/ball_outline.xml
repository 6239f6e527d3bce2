<!-- For places where Android keeps only the shape: notifications and themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="96" android:viewportHeight="96">
    <group android:rotation="-18" android:translateX="48" android:translateY="48">
        <path android:strokeColor="#FFFFFF" android:strokeWidth="6"
            android:pathData="M-42,0 a42,42 0 1,0 84,0 a42,42 0 1,0 -84,0 z M-42,0 h84 M0,-42 v84 M-29,-30 c17,16 17,44 0,60 M29,-30 c-17,16 -17,44 0,60" />
    </group>
</vector>
