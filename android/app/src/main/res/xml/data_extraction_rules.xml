<!-- Only the database is backed up: another device cannot decrypt the keychain's entries. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
