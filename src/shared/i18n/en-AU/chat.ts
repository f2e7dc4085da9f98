const FILE_TOO_LARGE = 'This file is over 20 MB. Choose a smaller one.';

export const chat = {
  filters: {all: 'All', driver: 'Drivers', customer: 'Customers', staff: 'Staff'},
  participantType: {driver: 'Driver', customer: 'Customer', staff: 'Staff'},
  photo: 'Photo',
  you: 'You',
  unreadCount: '{{count}} unread',
  inbox: {
    search: 'Search by name',
    preview: '{{sender}}: {{summary}}',
    draft: 'Draft',
    emptyTitle: 'No messages yet',
    emptyMessage: 'Chats with drivers, customers and your team show up here.',
  },
  newMessage: {
    title: 'New message',
    emptyTitle: 'No one to message yet',
    emptyMessage: {
      driver: 'Drivers show up here once an administrator adds them.',
      customer: 'Customers show up here once they’ve been added.',
      staff: 'Your team shows up here once an administrator adds them.',
    },
  },
  thread: {
    title: 'Conversation',
    call: 'Call {{name}}',
    yesterday: 'Yesterday',
    emptyTitle: 'No messages yet',
    emptyMessage: {
      driver: '{{name}} gets your messages in the driver app. All staff can see this chat.',
      customer: '{{name}} sees your messages on your website. All staff can see this chat.',
      staff: 'Only you and {{name}} can see this chat.',
    },
    historyUnavailable: 'Earlier messages haven’t loaded yet.',
    inactive: '{{name}} no longer has access, so you can’t send them messages.',
    scrollToLatest: 'Go to latest message',
  },
  status: {pending: 'Pending', rejected: 'Not sent', sent: 'Sent', read: 'Read'},
  outbox: {
    delete: 'Delete',
    cancelUpload: 'Cancel upload',
    uploading: 'Uploading {{name}}',
    fileMissing: 'This file is no longer on your phone. Attach it again.',
    storageFailed:
      'Couldn’t save your messages on this phone. Keep Runboard open until they’re sent.',
  },
  composer: {
    label: 'Message',
    send: 'Send',
    attach: 'Attach',
    camera: 'Take a photo',
    library: 'Choose a photo',
    document: 'Choose a file',
    sizeLimit: 'Photos and files up to 20 MB',
    removeAttachment: 'Remove attachment',
    tooLong:
      'A message can have {{maxLength, number}} characters. This one has {{length, number}}.',
    copyFailed: 'Couldn’t save the attachment. Free up some space, or attach it again.',
  },
  pickerErrors: {
    permission_denied: 'Allow Runboard to use your camera and photos in your phone’s settings.',
    camera_unavailable: 'This device has no camera available.',
    too_large: FILE_TOO_LARGE,
    unreadable: 'Couldn’t read that file. Try another one.',
  },
  attachment: {
    open: 'Open {{name}}',
    openPhoto: 'Open photo',
    reloadPhoto: 'Tap to load photo',
    kilobytes: '{{size}} KB',
    megabytes: '{{size}} MB',
  },
  signOut: {
    title_one: 'Sign out with an unsent message?',
    title_other: 'Sign out with {{count}} unsent messages?',
    message: 'Signing out deletes anything that hasn’t been sent.',
    confirm: 'Delete and sign out',
    cancel: 'Stay signed in',
  },
  websiteKey: {
    title: 'Website key',
    description: 'Lets customers chat with you and rate deliveries on your website.',
    issuedOn: 'Issued {{date}}',
    notIssued: 'Not set up',
    issue: 'Issue key',
    replace: 'Replace key',
    replaceTitle: 'Replace the website key?',
    replaceMessage: 'Chat and ratings on your website stop until it has the new key.',
    revoke: 'Revoke key',
    revokeTitle: 'Revoke the website key?',
    revokeMessage: 'Chat and ratings on your website stop straight away.',
    revoked: 'Website key revoked',
    instructions: 'Give this key to whoever runs your website.',
  },
} as const;

export const chatErrors = {
  attachment_too_large: FILE_TOO_LARGE,
  booking_not_delivered: 'Only a delivered booking can be rated.',
  empty_message: 'This message is empty.',
  recipient_inactive: 'This person no longer has access.',
  unknown_attachment: 'The attachment needs to be uploaded again.',
} as const;
