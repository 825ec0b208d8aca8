<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="360"
    android:viewportHeight="360">
    <group android:translateX="80" android:translateY="74">
        <path
            android:pathData="M46 116q-20 6-19 17 3 9 24 0"
            android:fillColor="#FFFFFF"
            android:strokeColor="#27403E"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M153 118q18-10 24-1 3 11-27 18"
            android:fillColor="#FFFFFF"
            android:strokeColor="#27403E"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M100 40c-12-12-64-20-64 38 0 26 8 40 12 60 4 22 8 46 24 46 18 0 12-34 28-34s10 34 28 34c16 0 20-24 24-46 4-20 12-34 12-60 0-58-52-50-64-38z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#27403E"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M158 92c-3 20-8 32-11 48-3 18-6 36-16 39 6-14 8-34 12-52 3-12 9-22 15-35z"
            android:fillColor="#E6F1F2" />
        <path
            android:pathData="M36 78c0-58 52-50 64-42 12-8 64-16 64 42-36-14-92-14-128 0z"
            android:fillColor="#5CCDB8"
            android:strokeColor="#27403E"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M100 43l2.6 6.4L109 52l-6.4 2.6L100 61l-2.6-6.4L91 52l6.4-2.6z"
            android:fillColor="#FFFFFF" />
        <path
            android:pathData="M55 55a3 3 0 1 0 6 0a3 3 0 1 0 -6 0zM73 44a3 3 0 1 0 6 0a3 3 0 1 0 -6 0zM121 44a3 3 0 1 0 6 0a3 3 0 1 0 -6 0zM139 55a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z"
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.6" />
        <path
            android:pathData="M53 117a9 6 0 1 0 18 0a9 6 0 1 0 -18 0zM129 117a9 6 0 1 0 18 0a9 6 0 1 0 -18 0z"
            android:fillColor="#FFC4C4" />
        <path
            android:pathData="M70.5 103a5.5 7 0 1 0 11.0 0a5.5 7 0 1 0 -11.0 0zM118.5 103a5.5 7 0 1 0 11.0 0a5.5 7 0 1 0 -11.0 0z"
            android:fillColor="#27403E" />
        <path
            android:pathData="M76 100a2 2 0 1 0 4 0a2 2 0 1 0 -4 0zM124 100a2 2 0 1 0 4 0a2 2 0 1 0 -4 0z"
            android:fillColor="#FFFFFF" />
        <path
            android:pathData="M92 114q8 9 16 0"
            android:strokeColor="#27403E"
            android:strokeWidth="3.75"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
