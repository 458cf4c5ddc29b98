<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="@color/shield_sky_middle"
        android:endColor="@color/shield_sky_bottom"
        android:startColor="@color/shield_ground" />
</shape>
