<resources>
    <string name="app_name">Foxleaf</string>
</resources>
