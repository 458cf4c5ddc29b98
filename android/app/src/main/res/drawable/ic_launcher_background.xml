<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="#2B6355"
        android:startColor="@color/icon_background" />
</shape>
