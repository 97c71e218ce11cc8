<?xml version="1.0" encoding="UTF-8"?>
<VoidInvoice xmlns="urn:GEINV:eInvoiceMessage:F0701:4.1">
  <VoidInvoiceNumber>AB10000000</VoidInvoiceNumber>
  <InvoiceDate>20270115</InvoiceDate>
  <BuyerId>0000000000</BuyerId>
  <SellerId>12345675</SellerId>
  <VoidDate>20270115</VoidDate>
  <VoidTime>10:00:00</VoidTime>
  <VoidReason>上傳有誤</VoidReason>
</VoidInvoice>
