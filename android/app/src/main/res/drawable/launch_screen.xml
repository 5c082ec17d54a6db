<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item>
        <bitmap android:src="@drawable/launch_mark" android:gravity="center" />
    </item>
</layer-list>
