<resources>
    <string name="app_name">Foxleaf</string>

    <string name="shield_title">Read a page to unlock</string>
    <string name="shield_body">One page opens your apps for 2 minutes.</string>
    <string name="shield_scan">Scan a page</string>
    <string name="shield_close">Close</string>

    <string name="channel_monitoring">Blocking status</string>
    <string name="channel_alerts">Screen time alerts</string>
    <string name="notification_monitoring">App blocking is on</string>
    <string name="notification_one_minute">One minute left.</string>
    <string name="notification_time_up">Time\'s up – read to earn more.</string>
    <string name="notification_stopped">App blocking has stopped</string>
    <string name="notification_stopped_body">Tap to turn it back on.</string>
</resources>
