<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- Only what is included goes. Whole folders, so that each database travels with its log. -->
  <device-transfer>
    <!-- expo-sqlite's folder: the notes and the drafts. -->
    <include domain="file" path="SQLite" />
    <!-- AsyncStorage: the settings. -->
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
