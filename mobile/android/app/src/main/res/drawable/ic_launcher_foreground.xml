<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="45" android:scaleX="0.9" android:scaleY="0.9">
        <path android:fillColor="#ffffff" android:pathData="M54,29 C56.4,29 57.8,32 58,36 L58.2,41 L77,42.2 C79,42.4 80,43.6 80,45.4 L80,48 C80,49.6 79,50.6 77.4,50.8 L57.8,52.4 L55.8,68 L64,69.4 C65.2,69.6 65.8,70.4 65.8,71.4 L65.8,73.4 C65.8,74.4 65,75 64,75 L55.2,75 L54,78 L52.8,75 L44,75 C43,75 42.2,74.4 42.2,73.4 L42.2,71.4 C42.2,70.4 42.8,69.6 44,69.4 L52.2,68 L50.2,52.4 L30.6,50.8 C29,50.6 28,49.6 28,48 L28,45.4 C28,43.6 29,42.4 31,42.2 L49.8,41 L50,36 C50.2,32 51.6,29 54,29 Z M46.5,29.8 L61.5,29.8 A0.9,0.9 0 0 1 61.5,31.6 L46.5,31.6 A0.9,0.9 0 0 1 46.5,29.8 Z" />
    </group>
</vector>
