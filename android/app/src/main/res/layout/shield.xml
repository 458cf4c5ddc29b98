<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/shield_ground"
    android:fillViewport="true"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical">

        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:background="@drawable/shield_sky">

            <View
                android:layout_width="match_parent"
                android:layout_height="96dp"
                android:layout_gravity="bottom"
                android:background="@drawable/shield_hills" />

            <ImageView
                android:layout_width="@dimen/shield_scene_width"
                android:layout_height="@dimen/shield_scene_height"
                android:layout_gravity="bottom|center_horizontal"
                android:layout_marginTop="16dp"
                android:background="@drawable/shield_stars"
                android:importantForAccessibility="no"
                android:src="@drawable/fox" />
        </FrameLayout>

        <TextView
            android:id="@+id/shield_title"
            style="@style/ShieldText"
            android:layout_marginHorizontal="20dp"
            android:layout_marginTop="16dp"
            android:accessibilityHeading="true"
            android:text="@string/shield_title"
            android:textSize="28sp" />

        <TextView
            android:id="@+id/shield_body"
            style="@style/ShieldText"
            android:layout_marginHorizontal="20dp"
            android:layout_marginTop="8dp"
            android:layout_weight="0.5"
            android:gravity="top|center_horizontal"
            android:text="@string/shield_body"
            android:textColor="@color/shield_text_muted"
            android:textSize="15sp" />

        <Button
            android:id="@+id/shield_scan"
            style="@style/ShieldButton"
            android:layout_marginHorizontal="20dp"
            android:layout_marginTop="16dp"
            android:background="@drawable/shield_primary_button"
            android:text="@string/shield_scan"
            android:textColor="@color/shield_on_accent" />

        <Button
            android:id="@+id/shield_close"
            style="@style/ShieldButton"
            android:layout_marginHorizontal="20dp"
            android:layout_marginVertical="8dp"
            android:background="@drawable/shield_text_button"
            android:text="@string/shield_close" />
    </LinearLayout>
</ScrollView>
