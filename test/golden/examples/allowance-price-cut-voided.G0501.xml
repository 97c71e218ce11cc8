<?xml version="1.0" encoding="UTF-8"?>
<CancelAllowance xmlns="urn:GEINV:eInvoiceMessage:G0501:4.1">
  <CancelAllowanceNumber>A270115XXXXXXXXX</CancelAllowanceNumber>
  <AllowanceType>2</AllowanceType>
  <AllowanceDate>20270115</AllowanceDate>
  <BuyerId>0000000000</BuyerId>
  <SellerId>12345675</SellerId>
  <CancelDate>20270115</CancelDate>
  <CancelTime>10:00:00</CancelTime>
  <CancelReason>金額有誤</CancelReason>
</CancelAllowance>
