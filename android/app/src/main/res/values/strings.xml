<resources>
    <string name="app_name">Hayani</string>
</resources>
