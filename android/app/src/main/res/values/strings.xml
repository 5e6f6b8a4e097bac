<resources>
    <string name="app_name" translatable="false">Backsoon</string>
</resources>
