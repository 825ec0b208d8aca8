<resources>
    <color name="bootsplash_background">#0e1514</color>
    <color name="brand">#5ccdb8</color>
</resources>
