<resources>
    <string name="app_name">HoopBell</string>
</resources>
