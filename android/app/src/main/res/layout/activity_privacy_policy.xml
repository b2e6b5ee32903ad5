<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:paddingHorizontal="24dp">

        <TextView
            style="@style/PrivacyPolicyHeading"
            android:text="@string/privacy_title"
            android:textSize="30sp" />

        <TextView
            style="@style/PrivacyPolicyHeading"
            android:text="@string/privacy_access_heading" />

        <TextView
            style="@style/PrivacyPolicyBody"
            android:text="@string/privacy_access_body" />

        <TextView
            style="@style/PrivacyPolicyHeading"
            android:text="@string/privacy_storage_heading" />

        <TextView
            style="@style/PrivacyPolicyBody"
            android:text="@string/privacy_storage_body" />

        <TextView
            style="@style/PrivacyPolicyHeading"
            android:text="@string/privacy_network_heading" />

        <TextView
            style="@style/PrivacyPolicyBody"
            android:text="@string/privacy_network_body" />

        <TextView
            style="@style/PrivacyPolicyHeading"
            android:text="@string/privacy_erasure_heading" />

        <TextView
            style="@style/PrivacyPolicyBody"
            android:text="@string/privacy_erasure_body" />

        <Button
            android:id="@+id/close_button"
            style="@style/Widget.AppCompat.Button.Colored"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginVertical="24dp"
            android:minHeight="60dp"
            android:text="@string/privacy_close"
            android:textAllCaps="false"
            android:textSize="18sp" />
    </LinearLayout>
</ScrollView>
