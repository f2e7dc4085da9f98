CREATE TRIGGER publish_insert AFTER INSERT ON sms_logs REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('sms.changed', 'route_id');
CREATE TRIGGER publish_update AFTER UPDATE ON sms_logs REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('sms.changed', 'route_id');
