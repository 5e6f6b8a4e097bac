<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#19776C" android:endColor="#10564E" />
</shape>
