<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/shield_ripple">
    <item
        android:id="@android:id/mask"
        android:drawable="@drawable/shield_pill" />
</ripple>
