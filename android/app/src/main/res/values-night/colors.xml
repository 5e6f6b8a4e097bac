<resources>
    <color name="app_background">#0D1512</color>
    <color name="app_primary">#6FD0BE</color>
    <color name="splashscreen_background">#124C46</color>
</resources>
