name: Bug
description: Something in Spareroll is wrong or broken.
labels: [bug]
body:
  - type: markdown
    attributes:
      value: >-
        Issues are public. Never attach an invite or its QR code, which holds
        your household's key, or a backup, which holds all of its records.
  - type: textarea
    id: steps
    attributes:
      label: What did you do?
    validations:
      required: true
  - type: textarea
    id: result
    attributes:
      label: What happened, and what did you expect?
    validations:
      required: true
  - type: input
    id: phone
    attributes:
      label: Phone and system version
      placeholder: Pixel 8, Android 16
    validations:
      required: true
  - type: input
    id: version
    attributes:
      label: Spareroll version
      description: It is in Settings, under About.
  - type: dropdown
    id: shared
    attributes:
      label: Is the household shared with other phones?
      options: ['No', 'Yes']
