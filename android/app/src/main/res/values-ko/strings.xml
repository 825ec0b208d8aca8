<resources>
    <string name="app_name">하얀이</string>
</resources>
