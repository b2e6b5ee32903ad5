<resources>
    <string name="app_name">Trundle</string>

    <string name="privacy_title">Trundle’s privacy policy</string>
    <string name="privacy_access_heading">What Trundle reads</string>
    <string name="privacy_access_body">Trundle reads your daily step totals, and nothing else, from Health Connect. It uses them for your progress, reverse steps, streaks and calorie estimate. If you allow it, Trundle also reads them while it is closed, so that no day is lost and you get no reminder after meeting your quota.</string>
    <string name="privacy_storage_heading">What stays on this phone</string>
    <string name="privacy_storage_body">Your steps, weight and settings. They are never sent, shared or sold. There is no account, and they are left out of backups and of transfers to a new phone.</string>
    <string name="privacy_network_heading">What leaves this phone</string>
    <string name="privacy_network_body">Feedback that you choose to send: your message, its category, when you wrote it, a random message ID and, if you include it, the app version.\n\nIf this version of Trundle gets its ad video online, it also asks for that video. The request holds no steps, weight or identifier. As with anything online, the server that answers can see your IP address.</string>
    <string name="privacy_erasure_heading">Your choices</string>
    <string name="privacy_erasure_body">You can turn off access in Health Connect at any time and enter steps by hand. Trundle keeps your history until you choose “Erase all data” in Settings or uninstall the app. To reach us, choose “Send feedback” in Settings.</string>
    <string name="privacy_close">Close</string>
</resources>
