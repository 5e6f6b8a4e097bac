<resources>
    <color name="app_background">#F4F3EF</color>
    <color name="app_primary">#14665D</color>
    <color name="splashscreen_background">#14665D</color>
</resources>
