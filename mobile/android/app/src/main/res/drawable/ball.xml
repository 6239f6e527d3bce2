<!-- The drawing of src/components/art/Ball.tsx, inside an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="192" android:viewportHeight="192">
    <group android:translateX="100" android:translateY="100">
        <path android:fillColor="@color/ink" android:pathData="M-43,0 a43,43 0 1,0 86,0 a43,43 0 1,0 -86,0 z" />
    </group>
    <group android:rotation="-18" android:translateX="96" android:translateY="96">
        <path android:fillColor="@color/orange" android:strokeColor="@color/ink" android:strokeWidth="3"
            android:pathData="M-42,0 a42,42 0 1,0 84,0 a42,42 0 1,0 -84,0 z" />
        <path android:strokeColor="@color/ink" android:strokeWidth="3"
            android:pathData="M-42,0 h84 M0,-42 v84 M-29,-30 c17,16 17,44 0,60 M29,-30 c-17,16 -17,44 0,60" />
    </group>
</vector>
