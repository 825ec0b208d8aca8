<resources>
    <color name="bootsplash_background">#f3f5f6</color>
    <color name="brand">#08796e</color>
    <color name="ic_launcher_background">#bdede3</color>
</resources>
