<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="320dp"
    android:height="240dp"
    android:viewportWidth="320"
    android:viewportHeight="240">
    <path android:fillColor="#FFF4E2" android:fillAlpha="0.08" android:pathData="M56 118a104 104 0 1 0 208 0a104 104 0 1 0 -208 0Z" />
    <path android:fillColor="#F5D99B" android:fillAlpha="0.7" android:pathData="M34 35q0 7 7 7q-7 0 -7 7q0 -7 -7 -7q7 0 7 -7Z" />
    <path android:fillColor="#F5D99B" android:fillAlpha="0.7" android:pathData="M66 4q0 4 4 4q-4 0 -4 4q0 -4 -4 -4q4 0 4 -4Z" />
    <path android:fillColor="#F5D99B" android:fillAlpha="0.7" android:pathData="M18 112q0 4 4 4q-4 0 -4 4q0 -4 -4 -4q4 0 4 -4Z" />
    <path android:fillColor="#F5D99B" android:fillAlpha="0.7" android:pathData="M272 16q0 6 6 6q-6 0 -6 6q0 -6 -6 -6q6 0 6 -6Z" />
    <path android:fillColor="#F5D99B" android:fillAlpha="0.7" android:pathData="M300 79q0 5 5 5q-5 0 -5 5q0 -5 -5 -5q5 0 5 -5Z" />
</vector>
