<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- A reinstall would restore a cloud backup without its passcode. -->
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>
  <!-- Secrets and scheduled notifications are in shared preferences, which are not included. -->
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="Inchling" />
  </device-transfer>
</data-extraction-rules>
