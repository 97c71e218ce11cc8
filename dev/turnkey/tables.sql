-- The three tables of Turnkey's database that the server reads. Every column is text.

create table if not exists turnkey_message_log (
  seqno varchar(8),
  subseqno varchar(5),
  uuid varchar(40),
  message_type varchar(10),
  category_type varchar(5),
  process_type varchar(10),
  from_party_id varchar(10),
  to_party_id varchar(10),
  message_dts varchar(17),
  character_count varchar(10),
  status varchar(5),
  in_out_bound varchar(1),
  from_routing_id varchar(39),
  to_routing_id varchar(39),
  invoice_identifier varchar(30),
  primary key (seqno, subseqno)
);

create table if not exists turnkey_message_log_detail (
  seqno varchar(8),
  subseqno varchar(5),
  task varchar(30),
  process_dts varchar(17),
  status varchar(5),
  filename varchar(300),
  uuid varchar(40),
  primary key (seqno, subseqno, task)
);

create table if not exists turnkey_sysevent_log (
  eventdts varchar(17) primary key,
  party_id varchar(10),
  seqno varchar(8),
  subseqno varchar(5),
  errorcode varchar(4),
  uuid varchar(40),
  information1 varchar(100),
  information2 varchar(100),
  information3 varchar(100),
  message1 varchar(100),
  message2 varchar(100),
  message3 varchar(100),
  message4 varchar(100),
  message5 varchar(100),
  message6 varchar(100)
);
