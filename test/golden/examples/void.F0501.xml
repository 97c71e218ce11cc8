<?xml version="1.0" encoding="UTF-8"?>
<CancelInvoice xmlns="urn:GEINV:eInvoiceMessage:F0501:4.1">
  <CancelInvoiceNumber>AB10000000</CancelInvoiceNumber>
  <InvoiceDate>20270115</InvoiceDate>
  <BuyerId>0000000000</BuyerId>
  <SellerId>12345675</SellerId>
  <CancelDate>20270115</CancelDate>
  <CancelTime>10:00:00</CancelTime>
  <CancelReason>打錯了</CancelReason>
</CancelInvoice>
