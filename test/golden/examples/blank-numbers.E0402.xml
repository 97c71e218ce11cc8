<?xml version="1.0" encoding="UTF-8"?>
<BranchTrackBlank xmlns="urn:GEINV:eInvoiceMessage:E0402:4.1">
  <Main>
    <HeadBan>12345675</HeadBan>
    <BranchBan>12345675</BranchBan>
    <InvoiceType>07</InvoiceType>
    <YearMonth>11604</YearMonth>
    <InvoiceTrack>CD</InvoiceTrack>
  </Main>
  <Details>
    <BranchTrackBlankItem>
      <InvoiceBeginNo>20000010</InvoiceBeginNo>
      <InvoiceEndNo>20000049</InvoiceEndNo>
    </BranchTrackBlankItem>
    <BranchTrackBlankItem>
      <InvoiceBeginNo>20000050</InvoiceBeginNo>
      <InvoiceEndNo>20000099</InvoiceEndNo>
    </BranchTrackBlankItem>
  </Details>
</BranchTrackBlank>
