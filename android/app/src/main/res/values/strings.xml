<resources>
    <string name="app_name">Rondo</string>
</resources>
