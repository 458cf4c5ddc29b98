<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="48dp"
    android:viewportWidth="200"
    android:viewportHeight="48">
    <path android:fillColor="#10262B" android:pathData="M0 12Q40 -6 100 10T200 6V48H0Z" />
    <path android:fillColor="@color/shield_ground" android:pathData="M0 42Q100 20 200 42V48H0Z" />
</vector>
