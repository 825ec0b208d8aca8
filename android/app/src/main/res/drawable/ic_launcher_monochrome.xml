<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="360"
    android:viewportHeight="360">
    <group android:translateX="80" android:translateY="74">
        <path
            android:pathData="M36 78c0 26 8 40 12 60 4 22 8 46 24 46 18 0 12-34 28-34s10 34 28 34c16 0 20-24 24-46 4-20 12-34 12-60"
            android:strokeColor="#27403E"
            android:strokeWidth="9"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M36 78c0-58 52-50 64-42 12-8 64-16 64 42-36-14-92-14-128 0z"
            android:strokeColor="#27403E"
            android:strokeWidth="9"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M36 78c0-58 52-50 64-42 12-8 64-16 64 42-36-14-92-14-128 0zM100 43l2.6 6.4L109 52l-6.4 2.6L100 61l-2.6-6.4L91 52l6.4-2.6z"
            android:fillColor="#27403E"
            android:fillType="evenOdd" />
        <path
            android:pathData="M69 103a7 9 0 1 0 14 0a7 9 0 1 0 -14 0zM117 103a7 9 0 1 0 14 0a7 9 0 1 0 -14 0z"
            android:fillColor="#27403E" />
        <path
            android:pathData="M90 118q10 11 20 0"
            android:strokeColor="#27403E"
            android:strokeWidth="6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
